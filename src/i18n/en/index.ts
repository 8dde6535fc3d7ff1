import common from './common';
import notes from './notes';
import categories from './categories';
import settings from './settings';
import actions from './actions';
import editor from './editor';
import checklist from './checklist';
import tools from './tools';
import exporting from './export';
import sketch from './sketch';
import audio from './audio';
import reminders from './reminders';
import capture from './capture';
import backup from './backup';
import importing from './importing';
import lock from './lock';
import startup from './startup';

export default {
  common,
  notes,
  categories,
  settings,
  actions,
  editor,
  checklist,
  tools,
  export: exporting,
  sketch,
  audio,
  reminders,
  capture,
  backup,
  importing,
  lock,
  startup,
};
