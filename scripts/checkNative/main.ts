/** Checks the phone app without a platform SDK. `--sources` skips the slow bundling. */
import { checkBundle, checkBytecode, checkCodegen } from './bundles';
import { SOURCE_CHECKS } from './sourceChecks';

async function runCheck(
  name: string,
  findProblems: () => string[] | Promise<string[]>,
): Promise<void> {
  const problems = await Promise.resolve()
    .then(findProblems)
    .catch((error: Error) => [error.message]);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(SOURCE_CHECKS)) {
    await runCheck(name, () => check(process.cwd()));
  }
  if (process.argv.includes('--sources')) {
    return;
  }
  await runCheck('Codegen', checkCodegen);

  // hermesc uses one core, so it runs while Metro builds the next bundle.
  const compilations = [];
  for (const platform of ['ios', 'android'] as const) {
    await runCheck(`Release bundle (${platform})`, () => checkBundle(platform));
    compilations.push(
      runCheck(`Hermes bytecode (${platform})`, () => checkBytecode(platform)),
    );
  }
  await Promise.all(compilations);
}

void runChecks();
