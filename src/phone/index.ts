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
import { phoneAlarms } from './alarms';
import { phoneAudio } from './audio';
import { phoneBackButton } from './backButton';
import { phoneCrypto } from './crypto';
import { phoneDisplay } from './display';
import { phoneFilePicker } from './filePicker';
import { phoneFiles, privateFolder } from './files';
import { phoneFolders } from './folders';
import { phoneLifecycle } from './lifecycle';
import { phoneLinks } from './links';
import { phoneMomentPicker } from './momentPicker';
import { phoneScreenEdges } from './screenEdges';
import { phoneShareSheet } from './shareSheet';
import session from './specs/NativeAudioSession';
import edges from './specs/NativeScreenEdgesAndroid';
import { phoneSql } from './sql';
import { phoneSystemSettings } from './systemSettings';

const os = Platform.OS;
const root = privateFolder(blobUtil);

export const services: Services = {
  alarms: phoneAlarms(notifee, os),
  audio: phoneAudio({
    sound: createSound(),
    session,
    permissions,
    os,
    root,
  }),
  backButton: phoneBackButton(BackHandler),
  clock: systemClock,
  crypto: phoneCrypto(quickCrypto),
  display: phoneDisplay(keepAwake),
  filePicker: phoneFilePicker({ picker, fileAccess, os, root }),
  files: phoneFiles({ base64, blobUtil, fileAccess, os }),
  folders: phoneFolders({ picker, fileAccess, root }),
  lifecycle: phoneLifecycle(AppState),
  links: phoneLinks(Linking, AppState),
  locale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  MomentPicker: phoneMomentPicker(pickers, os),
  screenEdges: phoneScreenEdges(edges),
  shareSheet: phoneShareSheet(Share),
  sql: phoneSql(NitroSQLite, root),
  systemSettings: phoneSystemSettings(permissions),
};
