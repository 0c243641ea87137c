import { formatLicenseText } from '../../scripts/licenseText';

it.each([
  [
    'joins the lines of a paragraph',
    'free of\n  charge\n\nAS IS',
    'free of charge\n\nAS IS',
  ],
  ['removes a heading marker', '# MIT License', 'MIT License'],
  ['removes a heading underline', 'BSD\n======\n\nText', 'BSD\n\nText'],
  ['removes emphasis markers', '_Copyright 2015_', 'Copyright 2015'],
  [
    'keeps underscores inside a word',
    'see LICENSE_MIT_v2',
    'see LICENSE_MIT_v2',
  ],
  ['starts a paragraph at a line break', 'One \\\nTwo', 'One\n\nTwo'],
  ['decodes entities', '&copy; 2023&ndash;2026', '© 2023–2026'],
])('%s', (_title, fileContent, expectedText) => {
  expect(formatLicenseText(fileContent)).toBe(expectedText);
});
