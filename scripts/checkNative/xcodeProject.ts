import { existsSync } from 'node:fs';
import { join, posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  listPaths,
  listViolations,
  readText,
  type Check,
} from './projectFiles';

/** The properties of project.pbxproj objects that this check reads. IDs refer to other objects. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  productReference?: string;
  buildSettings?: { INFOPLIST_FILE?: string; CODE_SIGN_ENTITLEMENTS?: string };
}

type ProjectObjects = Record<string, ProjectObject>;

const PROJECT_PATH = 'ios/Meshfolio.xcodeproj/project.pbxproj';
const TARGET_DIRECTORIES = {
  Meshfolio: 'ios/Meshfolio',
  MeshfolioQuickLook: 'ios/QuickLook',
};

/** Returns the ID and path of each file below a group, except those that CocoaPods writes. */
function listGroupFiles(
  objects: ProjectObjects,
  id: string,
  parentPath: string,
): [string, string][] {
  const { path = '', sourceTree, children } = objects[id];
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  const ownPath = posix.join(parentPath, path);
  return children
    ? children.flatMap(childId => listGroupFiles(objects, childId, ownPath))
    : [[id, ownPath]];
}

function findTarget(objects: ProjectObjects, name: string): ProjectObject {
  const target = Object.values(objects).find(
    object => object.isa === 'PBXNativeTarget' && object.name === name,
  );
  if (!target) {
    throw new Error(`target ${name} does not exist`);
  }
  return target;
}

function listBuiltFileIds(objects: ProjectObjects, name: string): string[] {
  return (findTarget(objects, name).buildPhases ?? [])
    .flatMap(phaseId => objects[phaseId].files ?? [])
    .flatMap(buildFileId => objects[buildFileId].fileRef ?? []);
}

export const checkXcodeProject: Check = rootDirectory => {
  const text = readText(rootDirectory, PROJECT_PATH);
  const { objects, rootObject } = parse(text) as unknown as {
    objects: ProjectObjects;
    rootObject: string;
  };
  const unknownIds = (text.match(/\b[0-9A-F]{24}\b/g) ?? []).filter(
    id => !(id in objects),
  );
  if (unknownIds.length > 0) {
    return unknownIds.map(id => `object ${id} does not exist`);
  }

  const pathsById = new Map(
    listGroupFiles(objects, objects[rootObject].mainGroup ?? '', 'ios'),
  );
  const settingPaths = Object.values(objects)
    .flatMap(({ buildSettings = {} }) => [
      buildSettings.INFOPLIST_FILE,
      buildSettings.CODE_SIGN_ENTITLEMENTS,
    ])
    .flatMap(path => (path ? [`ios/${path}`] : []));
  const absentFiles = [...pathsById.values(), ...settingPaths]
    .filter(path => !existsSync(join(rootDirectory, path)))
    .map(path => `${path} is referenced but does not exist`);

  const unbuiltFiles = Object.entries(TARGET_DIRECTORIES).flatMap(
    ([name, directory]) => {
      const builtPaths = listBuiltFileIds(objects, name).map(id =>
        pathsById.get(id),
      );
      const pattern = /\.(swift|mm|storyboard|xcassets|xcprivacy)$/;
      return listPaths(rootDirectory, [directory], pattern)
        .filter(path => !builtPaths.includes(path))
        .map(path => `${path} is not in target ${name}`);
    },
  );

  const { productReference = '' } = findTarget(objects, 'MeshfolioQuickLook');
  return [
    ...absentFiles,
    ...unbuiltFiles,
    ...listViolations([
      [
        listBuiltFileIds(objects, 'Meshfolio').includes(productReference),
        'target Meshfolio does not embed MeshfolioQuickLook',
      ],
    ]),
  ];
};
