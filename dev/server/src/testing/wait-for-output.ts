import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { waitUntil } from './wait-until';

/**
 * Waits until `findValue` returns a truthy value for the stdout and stderr of `child`, and returns that value.
 * Throws with that output if the process exits first. Later output is discarded.
 */
export async function waitForOutput<T>(
  processName: string,
  child: ChildProcessWithoutNullStreams,
  findValue: (output: string) => T,
): Promise<NonNullable<T>> {
  const streams = [child.stdout, child.stderr];
  let output = '';
  function appendOutput(text: string): void {
    output += text;
  }
  for (const stream of streams) stream.setEncoding('utf8').on('data', appendOutput);

  try {
    return await waitUntil(`the output of ${processName}`, () => {
      if (streams.every((stream) => stream.closed))
        throw new Error(`Unexpected exit of ${processName}:\n${output}`);
      return findValue(output);
    });
  } finally {
    for (const stream of streams) stream.off('data', appendOutput).resume();
  }
}
