import type { ReactNode } from 'react';
import type { Brewery, Sake } from '../../../domain/catalogue/records';
import { PictureRow, useCramped, type PictureRowProps } from '../common';
import { SakeNames } from './SakeNames';
import { SakeOrigin } from './SakeOrigin';
import { SakeThumbnail } from './SakePicture';

export interface SakeRowProps extends PictureRowProps {
  sake: Pick<Sake, 'id' | 'nameJa' | 'nameEn' | 'reading' | 'designation'>;
  brewery?: Pick<Brewery, 'prefecture'>;
  /** Replaces the line of designation and origin. */
  detail?: ReactNode;
}

/** The one row for every list of sakes. */
export function SakeRow({ sake, brewery, detail, ...row }: SakeRowProps) {
  return (
    <PictureRow picture={<SakeThumbnail sake={sake} size={useCramped() ? 48 : 64} />} {...row}>
      <SakeNames sake={sake} muted={row.muted} />
      {detail ?? <SakeOrigin sake={sake} brewery={brewery} />}
    </PictureRow>
  );
}
