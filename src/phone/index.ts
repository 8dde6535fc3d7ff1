import * as notifee from '@notifee/react-native';
import * as pickers from '@react-native-community/datetimepicker';
import * as picker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';
import blobUtil from 'react-native-blob-util';
import * as fileAccess from 'react-native-file-access';
import { createSound } from 'react-native-nitro-sound';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import permissions from 'react-native-permissions';
import * as base64 from 'react-native-quick-base64';
import quickCrypto from 'react-native-quick-crypto';
import { systemClock } from '../ports/clock';
import type { Services } from '../ports/services';
import { createAlarms } from './alarms';
import { phoneAudio } from './audio';
import { createBackButton } from './backButton';
import { createCrypto } from './crypto';
import { createFilePicker } from './filePicker';
import { createFiles, privateFolder } from './files';
import { createFolders } from './folders';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createMomentPicker } from './momentPicker';
import { phoneScreenEdges } from './screenEdges';
import { phoneShareSheet } from './shareSheet';
import session from './specs/NativeAudioSession';
import edges from './specs/NativeScreenEdgesAndroid';
import { createPhoneSql } from './sql';
import { phoneSystemSettings } from './systemSettings';

const os = Platform.OS;
const root = privateFolder(blobUtil);

export const services: Services = {
  alarms: createAlarms(notifee, os),
  audio: phoneAudio({
    sound: createSound(),
    session,
    permissions,
    keepAwake,
    os,
    root,
  }),
  backButton: createBackButton(BackHandler),
  clock: systemClock,
  crypto: createCrypto(quickCrypto),
  filePicker: createFilePicker({ picker, fileAccess, os, root }),
  files: createFiles({ base64, blobUtil, fileAccess, os }),
  folders: createFolders({ picker, fileAccess, root }),
  lifecycle: createLifecycle(AppState),
  links: createLinks(Linking, AppState),
  locale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  MomentPicker: createMomentPicker(pickers, os),
  screenEdges: phoneScreenEdges(edges),
  shareSheet: phoneShareSheet(Share),
  sql: createPhoneSql(NitroSQLite, root),
  systemSettings: phoneSystemSettings(permissions),
};
