import { FORMAT } from '@muster/domain/format';
import { fetchDocument, isDenial } from './requests';

// These documents do not exist. The rules answer, so the answer changes in the same instant as they do.
async function rulesAllow(collection) {
  try {
    await fetchDocument(`${collection}/${FORMAT}`);
    return true;
  } catch (error) {
    if (isDenial(error)) return false;
    throw error;
  }
}

/** Which side has to be updated: 'app', 'server' or, when their formats agree, null. */
export async function fetchOutdatedSide() {
  if (await rulesAllow('currentFormat')) return null;
  return (await rulesAllow('pastFormats')) ? 'app' : 'server';
}
