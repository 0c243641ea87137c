import typescript from 'typescript';
import {
  ANDROID_DIRECTORY,
  listPaths,
  listViolations,
  readText,
  SPECS_DIRECTORY,
  type Check,
} from './projectFiles';

interface ModuleSpec {
  moduleName: string;
  methods: { name: string; parameterNames: string[] }[];
}

function readSpec(rootDirectory: string, path: string): ModuleSpec {
  const sourceFile = typescript.createSourceFile(
    path,
    readText(rootDirectory, path),
    typescript.ScriptTarget.Latest,
  );
  const methods = sourceFile.statements
    .filter(typescript.isInterfaceDeclaration)
    .flatMap(({ members }) => members.filter(typescript.isMethodSignature))
    .map(({ name, parameters }) => ({
      name: name.getText(sourceFile),
      parameterNames: parameters.map(({ name }) => name.getText(sourceFile)),
    }));
  return { moduleName: path.replace(/.*\/Native|\.ts$/g, ''), methods };
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns e.g. "readChunk:offset:resolve:reject" for each label list in declarations. */
function listSelectors(declarations: string[]): string[] {
  return declarations.map(text => listMatches(text, /(\w+):/g).join(':'));
}

function checkIosModule(
  { moduleName, methods }: ModuleSpec,
  moduleSource: string,
  swiftSource: string,
): string[] {
  const selectors = listSelectors(
    listMatches(moduleSource, /^- \(void\)([^{]+)\{/gm),
  );
  // Codegen labels every parameter but the first, and appends the promise's two blocks.
  const expectedSelectors = methods.map(({ name, parameterNames }) =>
    [name, ...[...parameterNames, 'resolve', 'reject'].slice(1)].join(':'),
  );
  const calledSelectors = listSelectors(
    listMatches(moduleSource, /\[[A-Z]\w+ (\w+:[^\]]+)\]/g),
  );
  const swiftSelectors = listSelectors(
    listMatches(swiftSource, /public static func (\w+\([^)]+)\)/g).map(text =>
      text.replace(/\(\s*_ \w+:[^,]+/, ':'),
    ),
  );
  return [
    ...expectedSelectors
      .filter(selector => !selectors.includes(selector))
      .map(selector => `${moduleName}: Objective-C lacks ${selector}`),
    ...calledSelectors
      .filter(selector => !swiftSelectors.includes(selector))
      .map(selector => `${moduleName}: Swift lacks ${selector}`),
  ];
}

function checkAndroidModule(
  { moduleName, methods }: ModuleSpec,
  kotlinSources: string[],
): string[] {
  const findSource = (text: string) =>
    kotlinSources.find(source => source.includes(text));
  const moduleSource = findSource(`Native${moduleName}Spec(`) ?? '';
  const signatures = listSelectors(
    listMatches(moduleSource, /override fun (\w+\([^)]+)\)/g).map(text =>
      text.replace('(', ':'),
    ),
  );
  return [
    ...methods
      .map(({ name, parameterNames }) =>
        [name, ...parameterNames, 'promise'].join(':'),
      )
      .filter(signature => !signatures.includes(signature))
      .map(signature => `${moduleName}: Kotlin lacks ${signature}`),
    ...listViolations([
      [
        findSource(`Native${moduleName}Spec.NAME to`) !== undefined,
        `${moduleName}: MeshfolioPackage does not register it`,
      ],
    ]),
  ];
}

/** Checks that each system implements every method of its specs, with the same parameters. */
export const checkModuleSpecs: Check = rootDirectory => {
  const readSources = (directory: string, pattern: RegExp) =>
    listPaths(rootDirectory, [directory], pattern).map(path =>
      readText(rootDirectory, path),
    );
  const objectiveCSources = readSources('ios/Meshfolio', /\.mm$/);
  const swiftSource = readSources('ios/Meshfolio', /\.swift$/).join('\n');
  const kotlinSources = readSources(ANDROID_DIRECTORY, /\.kt$/);
  const { modulesProvider } = JSON.parse(
    readText(rootDirectory, 'package.json'),
  ).codegenConfig.ios;

  return listPaths(rootDirectory, [SPECS_DIRECTORY], /\.ts$/).flatMap(path => {
    const spec = readSpec(rootDirectory, path);
    const implementation = `@implementation ${modulesProvider[spec.moduleName]}\n`;
    const moduleSource =
      objectiveCSources.find(source => source.includes(implementation)) ?? '';
    return [
      ...(spec.moduleName.endsWith('Android')
        ? []
        : checkIosModule(spec, moduleSource, swiftSource)),
      ...(spec.moduleName.endsWith('IOS')
        ? []
        : checkAndroidModule(spec, kotlinSources)),
    ];
  });
};
