import { parse } from '@bacons/xcode/json';
import fs from 'node:fs';
import path from 'node:path';
import { listMatches, listNativeFiles, readText, reportMissing } from './files';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  children?: string[];
  files?: string[];
  buildPhases?: string[];
}

type ProjectObjects = Record<string, ProjectObject>;

const PROJECT_PATH = 'ios/Hashpenny.xcodeproj/project.pbxproj';
const TARGET_NAMES = ['Hashpenny', 'HashpennyWidget'];
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

/** Resolves a file reference or group through its parent groups. */
function resolvePath(objects: ProjectObjects, objectId: string): string {
  const parentId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId),
  );
  const parentPath = parentId ? resolvePath(objects, parentId) : 'ios';
  return path.join(parentPath, objects[objectId].path ?? '');
}

/** Returns the paths of the files in every build phase of the target. */
function listTargetPaths(
  objects: ProjectObjects,
  targetName: string,
): string[] {
  return Object.values(objects)
    .filter(({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName)
    .flatMap(target => target.buildPhases ?? [])
    .flatMap(phaseId => objects[phaseId].files ?? [])
    .flatMap(buildFileId => objects[buildFileId].fileRef ?? [])
    .map(fileId => resolvePath(objects, fileId));
}

function checkFileReferences(objects: ProjectObjects): string[] {
  return Object.keys(objects)
    .filter(id => objects[id].sourceTree === '<group>')
    .map(id => resolvePath(objects, id))
    .filter(filePath => !filePath.startsWith('ios/Pods'))
    .filter(filePath => !fs.existsSync(filePath))
    .map(filePath => `${PROJECT_PATH} refers to the missing file ${filePath}`);
}

function checkTarget(objects: ProjectObjects, targetName: string): string[] {
  const targetPaths = listTargetPaths(objects, targetName);
  const expectedPaths = listNativeFiles(
    /\.(swift|mm|storyboard|xcassets|xcprivacy|xcstrings)$/,
  ).filter(filePath => [targetName, 'Shared'].includes(filePath.split('/')[1]));
  const embeddedPaths =
    targetName === 'Hashpenny' ? ['ios/HashpennyWidget.appex'] : [];
  return [
    ...reportMissing(
      [...expectedPaths, ...embeddedPaths],
      targetPaths,
      `Target ${targetName} must include`,
    ),
    ...reportMissing(
      listMatches(`ios/${targetName}/Info.plist`, />(.+\.ttf)</g),
      [
        ...targetPaths.map(filePath => path.basename(filePath)),
        ...fs.readdirSync(ICON_FONT_DIRECTORY),
      ],
      `Target ${targetName} must include its UIAppFonts entry`,
    ),
  ];
}

export function checkXcodeProject(): string[] {
  const objects = parse(readText(PROJECT_PATH)).objects as ProjectObjects;
  const undefinedIdProblems = reportMissing(
    listMatches(PROJECT_PATH, /\b([0-9A-F]{24})\b/g),
    Object.keys(objects),
    `${PROJECT_PATH} uses the undefined object`,
  );
  if (undefinedIdProblems.length > 0) {
    return undefinedIdProblems;
  }
  return [
    ...checkFileReferences(objects),
    ...TARGET_NAMES.flatMap(targetName => checkTarget(objects, targetName)),
  ];
}
