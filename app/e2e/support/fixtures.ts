import { test as baseTest, expect, type BrowserContext } from "@playwright/test";

/** Chromium's software renderer reports its own performance in the page's console. */
const GPU_DRIVER_MESSAGE = /GL Driver Message/;

/** Returns a list that fills with the uncaught exceptions, console errors and console warnings of `context`. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on("weberror", (webError) => problems.push(String(webError.error().stack)));
  context.on("console", (message) => {
    const isProblem = message.type() === "error" || message.type() === "warning";
    if (isProblem && !GPU_DRIVER_MESSAGE.test(message.text()))
      problems.push(`${message.text()} (${message.location().url})`);
  });
  return problems;
}

/** Every test fails on a console problem. One that provokes a failed request names it in `expectedConsoleError`. */
export const test = baseTest.extend<{ expectedConsoleError: RegExp | null; consoleCheck: void }>({
  expectedConsoleError: [null, { option: true }],
  consoleCheck: [
    async ({ context, expectedConsoleError }, runTest) => {
      const problems = collectConsoleProblems(context);
      await runTest();
      expect(problems.filter((problem) => !expectedConsoleError?.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
