import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listPaths,
  readText,
  type Check,
} from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findFaultyNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findFaultyNodes);
}

export const checkSyntax: Check = rootDirectory =>
  listPaths(
    rootDirectory,
    [...IOS_DIRECTORIES, ANDROID_DIRECTORY],
    /\.(swift|kt)$/,
  ).flatMap(path => {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    const tree = parse(language, readText(rootDirectory, path));
    return findFaultyNodes(tree.root()).map(
      node => `${path}:${node.range().start.line + 1}: syntax error`,
    );
  });
