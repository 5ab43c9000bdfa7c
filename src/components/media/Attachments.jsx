import { describeMedia } from '@muster/domain/media/reference';
import FileCard from './FileCard';
import PhotoGrid from './PhotoGrid';
import VoicePlayer from './VoicePlayer';

export const urlsOfKind = (urls, kind) => urls.filter((url) => describeMedia(url).kind === kind);

/** Photos, clips and files, each in its own way. */
export default function Attachments({ urls }) {
  return (
    <>
      <PhotoGrid urls={urlsOfKind(urls, 'image')} />
      {urlsOfKind(urls, 'voice').map((url) => (
        <VoicePlayer key={url} url={url} />
      ))}
      {urlsOfKind(urls, 'file').map((url) => (
        <FileCard key={url} url={url} />
      ))}
    </>
  );
}
