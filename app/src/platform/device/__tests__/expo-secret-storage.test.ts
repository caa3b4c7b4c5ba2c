import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { expoSecretStorage } from "../expo-secret-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(async () => "secret"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: "afterFirstUnlockThisDeviceOnly" };

it("stores a secret for this device only", async () => {
  await expoSecretStorage.setItem("key", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("key", "secret", EXPECTED_OPTIONS);
});

it("reads a secret", async () => {
  expect(await expoSecretStorage.getItem("key")).toBe("secret");
  expect(getItemAsync).toHaveBeenCalledWith("key", EXPECTED_OPTIONS);
});

it("deletes a secret", async () => {
  await expoSecretStorage.removeItem("key");

  expect(deleteItemAsync).toHaveBeenCalledWith("key", EXPECTED_OPTIONS);
});
