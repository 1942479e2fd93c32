import { Image } from 'expo-image';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { SakeForm } from '../../../../domain/catalogue/forms';
import { PHOTO_LIMITS } from '../../../../domain/catalogue/operations';
import { pickPhoto, type PhotoSource } from '../../../device/photoPicker';
import { useTranslation } from '../../../i18n';
import { Button, Callout, Card, IconButton, Row, Stack, Text, useCramped } from '../../common';
import { SakePicture } from '../SakePicture';

const STAGE = { width: 104, height: 150 };
const ICONS = { camera: 'camera-outline', library: 'image-outline' } as const;

interface Props {
  control: Control<SakeForm>;
  sakeId: string;
  storedPhotoId: string | null;
}

/** The label's photo. Until there is one, the drawn bottle takes the name as it is typed. */
export function PhotoField({ control, sakeId, storedPhotoId }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photo' });
  const [nameJa, nameEn] = useWatch({ control, name: ['nameJa', 'nameEn'] });
  const [trouble, setTrouble] = useState<PhotoSource | 'size' | null>(null);
  const cramped = useCramped();
  const picked = field.value?.base64;
  const photoId = field.value ? null : storedPhotoId;

  async function pick(source: PhotoSource) {
    setTrouble(null);
    const base64 = await pickPhoto(source).catch(() => setTrouble(source));
    if (!base64) return;
    if (base64.length > PHOTO_LIMITS.base64Length) setTrouble('size');
    else field.onChange({ base64 });
  }

  return (
    <Card color="stage" gap="md">
      <Row gap="md">
        <Stack aria-hidden style={styles.stage}>
          {picked ? (
            <Image
              source={`data:image/jpeg;base64,${picked}`}
              contentFit="contain"
              accessibilityLabel=""
              style={STAGE}
            />
          ) : (
            <SakePicture
              sake={{ id: sakeId, nameJa, nameEn, photoId }}
              size={photoId ? STAGE.width : STAGE.height}
            />
          )}
        </Stack>
        <Stack fill gap="sm">
          <Row>
            <Text variant="strong" fill>
              {t('catalogue.photo.title')}
            </Text>
            {picked || photoId ? (
              <IconButton
                icon="trash-outline"
                size={20}
                color="dangerText"
                label={t('catalogue.photo.remove')}
                onPress={() => field.onChange(storedPhotoId ? { base64: null } : null)}
              />
            ) : null}
          </Row>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              kind="secondary"
              size="small"
              icon={cramped ? undefined : ICONS[source]}
              label={t(`catalogue.photo.${source}`)}
              onPress={() => pick(source)}
            />
          ))}
        </Stack>
      </Row>
      {trouble && <Callout tone="danger" text={t(`catalogue.photo.trouble.${trouble}`)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { ...STAGE, alignItems: 'center', justifyContent: 'center' },
});
