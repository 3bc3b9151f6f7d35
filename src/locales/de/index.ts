import { backup } from './backup';
import { books } from './books';
import { budgets } from './budgets';
import { calendar } from './calendar';
import { common } from './common';
import { csvExport } from './csvExport';
import { csvImport } from './csvImport';
import { editor } from './editor';
import { entries } from './entries';
import { home } from './home';
import { lock } from './lock';
import { ranking } from './ranking';
import { recurring } from './recurring';
import { search } from './search';
import { settings } from './settings';
import { tagManager } from './tagManager';
import { widget } from './widget';

export const de = {
  backup,
  books,
  budgets,
  calendar,
  common,
  csvExport,
  csvImport,
  editor,
  entries,
  home,
  lock,
  ranking,
  recurring,
  search,
  settings,
  tagManager,
  widget,
};
