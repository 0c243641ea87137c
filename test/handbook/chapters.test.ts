import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHAPTERS } from '@/handbook';

const UI_DIRECTORIES = ['src/components', 'src/navigation', 'src/screens'];
/** An icon, the start of a longer label, and a control of the system. */
const UNLABELED_NAMES = ['+', 'Size', 'Open with'];

const uiSource = UI_DIRECTORIES.flatMap(directory =>
  readdirSync(directory, { recursive: true, withFileTypes: true }),
)
  .filter(entry => entry.isFile())
  .map(entry => readFileSync(join(entry.parentPath, entry.name), 'utf8'))
  .join('\n');

function isUiLabel(name) {
  return uiSource.includes(`'${name}'`) || uiSource.includes(`"${name}"`);
}

it.each(CHAPTERS)('$id names only controls that the app has', ({ blocks }) => {
  const controlNames = JSON.stringify(blocks)
    .split('**')
    .filter((_part, index) => index % 2 === 1);

  expect(
    controlNames.filter(
      name => !isUiLabel(name) && !UNLABELED_NAMES.includes(name),
    ),
  ).toEqual([]);
});
