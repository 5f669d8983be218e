import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to the program's standard output, and rejects if its exit status is not zero. */
export async function runProgram(program: string, ...programArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, programArguments);
  return stdout.trimEnd();
}
