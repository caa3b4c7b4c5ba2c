import { createCredentialsSchema } from "../credentials-schema";

function parseServerUrl(serverUrl) {
  const { data, error } = createCredentialsSchema((key) => key).safeParse({ serverUrl, username: "a", password: "b" });
  return data?.serverUrl ?? error.issues[0].message;
}

it.each([
  [" cloud.example.org ", "https://cloud.example.org/"],
  ["nas.local:5006/home", "https://nas.local:5006/home"],
  ["HTTPS://Cloud.example.org/apps/files/?dir=/Photos#top", "https://cloud.example.org/apps/files/"],
])("reads the address %p as %p", (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

it.each([
  [" ", "sync.setup.serverUrlRequired"],
  ["my cloud", "sync.setup.serverUrlInvalid"],
  ["anna@example.org", "sync.setup.serverUrlInvalid"],
  ["http://cloud.example.org", "sync.setup.httpsRequired"],
])("rejects the address %p with %s", (text, expectedMessage) => {
  expect(parseServerUrl(text)).toBe(expectedMessage);
});
