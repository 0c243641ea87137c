export type ChapterId =
  | 'getting-started'
  | 'importing'
  | 'libraries-and-tags'
  | 'viewer'
  | 'measurements'
  | 'print-log'
  | 'missing-files'
  | 'large-collections'
  | 'sync'
  | 'backup'
  | 'shortcuts'
  | 'privacy';

/** In any text, `**double asterisks**` mark the name of a control. */
export type ChapterBlock =
  | { heading: string }
  | { paragraph: string }
  | { steps: string[] }
  | { bullets: string[] }
  | { tip: string };

export interface Chapter {
  id: ChapterId;
  title: string;
  summary: string;
  blocks: ChapterBlock[];
}
