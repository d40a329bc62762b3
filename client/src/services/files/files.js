import {Platform} from 'react-native';
import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {EXPORT_FORMATS} from '../../../../common/exportFormats.js';
import {ENDPOINTS, SERVER_URL, authHeaders} from '../api';
import {ApiError} from '../api/ApiError';

// On Android, react-native-share may hand out files from the cache folder only.
const FOLDER = `${CachesDirectoryPath}/exports`;

export async function fetchExport({id, fileName, format}) {
  const toFile = `${FOLDER}/${fileName}`;
  await mkdir(FOLDER);
  const {statusCode} = await downloadFile({
    fromUrl: SERVER_URL + ENDPOINTS.exportFile(id),
    headers: authHeaders(),
    toFile,
    cacheable: false,
  }).promise.catch(() => ({}));
  if (statusCode !== 200) {
    throw new ApiError({status: statusCode});
  }
  return {url: `file://${toFile}`, type: EXPORT_FORMATS[format].mediaType};
}

export const shareFile = (file, options) =>
  Share.open({...file, failOnCancel: false, ...options});

// Neither WebView can print, and Android's shows no PDF. So iOS previews, then
// prints from the share sheet, and Android also offers its PDF viewers.
export const previewsBeforePrinting = () => Platform.OS === 'ios';

export const printFile = file =>
  shareFile(file, Platform.OS === 'android' && {showAppsToView: true});

export async function removeDownloads() {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}
