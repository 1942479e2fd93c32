import { Image } from 'expo-image';
import { useState } from 'react';
import { photoLink } from '../../../domain/catalogue/links';
import type { Sake } from '../../../domain/catalogue/records';
import { Bottle } from '../../assets/art/Bottle';
import { useConfig } from '../../context/config';
import { Thumbnail } from '../common';

type Pictured = Pick<Sake, 'id' | 'nameJa' | 'nameEn'> & Partial<Pick<Sake, 'photoId'>>;

/** The label's photo, or the drawn bottle when there is none or it cannot be fetched. */
export function SakePicture({ sake, size }: { sake: Pictured; size: number }) {
  const { siteUrl } = useConfig();
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>();
  if (!sake.photoId || sake.photoId === failedPhotoId) return <Bottle sake={sake} height={size} />;
  return (
    <Image
      source={photoLink(siteUrl, sake.photoId)}
      recyclingKey={sake.photoId}
      contentFit="contain"
      accessibilityLabel=""
      onError={() => setFailedPhotoId(sake.photoId)}
      style={{ width: size, height: size }}
    />
  );
}

export function SakeThumbnail({ sake, size = 64 }: { sake: Pictured; size?: number }) {
  return (
    <Thumbnail size={size}>
      <SakePicture sake={sake} size={Math.round(size * 0.88)} />
    </Thumbnail>
  );
}
