import { selectLanguage } from "..";
import * as de from "../de";
import * as en from "../en";

function replaceTextsWithPlaceholders(translations) {
  const listPlaceholders = (text) => [...new Set(text.match(/{{(?!count).+?}}/g))].sort();
  return JSON.parse(JSON.stringify(translations), (_key, value) =>
    typeof value === "string" ? listPlaceholders(value) : value,
  );
}

it("has the same keys and placeholders in German as in English", () => {
  expect(replaceTextsWithPlaceholders(de)).toEqual(replaceTextsWithPlaceholders(en));
});

it("selects the first preferred language that the app has", () => {
  expect(selectLanguage([{ languageCode: "rm" }, { languageCode: "de" }, { languageCode: "en" }])).toBe("de");
});

it("falls back to English", () => {
  expect(selectLanguage([{ languageCode: "fr" }])).toBe("en");
});
