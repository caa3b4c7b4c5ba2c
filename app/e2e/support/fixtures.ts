import { test as baseTest, expect, type BrowserContext } from "@playwright/test";

/** Chromium's software renderer reports its own performance in the page's console. */
const GPU_DRIVER_MESSAGE = /GL Driver Message/;

/** Returns a list that fills with the uncaught exceptions and unexpected console errors and warnings of `context`. */
export function collectConsoleProblems(context: BrowserContext, expectedError: RegExp | null): string[] {
  const problems: string[] = [];
  context.on("weberror", (webError) => problems.push(String(webError.error().stack)));
  context.on("console", (message) => {
    const isProblem = message.type() === "error" || message.type() === "warning";
    const text = `${message.text()} (${message.location().url})`;
    if (isProblem && !GPU_DRIVER_MESSAGE.test(text) && !expectedError?.test(text)) problems.push(text);
  });
  return problems;
}

/** Every test fails on a console problem. One that provokes a failed request names it in `expectedConsoleError`. */
export const test = baseTest.extend<{ expectedConsoleError: RegExp | null; consoleCheck: void }>({
  expectedConsoleError: [null, { option: true }],
  consoleCheck: [
    async ({ context, expectedConsoleError }, runTest) => {
      const problems = collectConsoleProblems(context, expectedConsoleError);
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
