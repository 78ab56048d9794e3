import { format } from 'node:util';

const messages: string[] = [];

export function captureConsole(): void {
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => messages.push(format(...values)));
  }
}

/** Returns and removes the errors and warnings logged so far. Any that a test does not take fail it. */
export function takeConsoleMessages(): string[] {
  return messages.splice(0);
}
