import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { waitUntil } from './wait-until';

/**
 * Waits until `findValue` returns a truthy value for the stdout and stderr of `child`, and returns that value.
 * Throws with that output on a timeout, or if the process exits first. Later output is discarded.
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
      const exitStatus = child.exitCode ?? child.signalCode;
      const isOutputComplete = streams.every((stream) => stream.closed);
      if (exitStatus !== null && isOutputComplete) throw new Error(`The process exited with ${exitStatus}`);
      return findValue(output);
    });
  } catch (cause) {
    throw new Error(`The expected output of ${processName} is missing. It printed:\n${output}`, { cause });
  } finally {
    // Unread output would fill the pipe and block the process.
    for (const stream of streams) stream.off('data', appendOutput).resume();
  }
}
