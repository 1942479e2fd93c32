import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { qrTokenIn } from '../../../../domain/catalogue/links';
import { arrivalPathIn } from '../../../../domain/visits/links';
import { useConfig } from '../../../context/config';
import { hapticAttention, hapticSuccess } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { selectSakeIdsByToken } from '../../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { recordScan } from '../../../store/journal/scans';

/**
 * Turns the camera's stream of codes into one Sake Detail for each bottle. A bottle opens by itself only once:
 * it is often still in view when the guest comes back, and must not trap them.
 */
export function useBottleScans() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const dispatch = useAppDispatch();
  const { siteUrl } = useConfig();
  const sakeIdsByToken = useAppSelector(selectSakeIdsByToken);
  const opened = useRef(new Set<string>());
  /** The last code seen. It has no sake if it was not one of the bar's. */
  const [latest, setLatest] = useState<{ sakeId: string | undefined }>();

  function openSake(sakeId: string): void {
    opened.current.add(sakeId);
    dispatch(recordScan(sakeId));
    navigation.navigate('SakeDetail', { sakeId });
  }

  function onCodes(codes: string[]): void {
    // Frames keep arriving until the camera has stopped.
    if (!navigation.isFocused()) return;
    // A brewery's own QR is often in view beside the bar's.
    const inView = codes.flatMap((code) => sakeIdsByToken.get(qrTokenIn(code, siteUrl)) ?? []);
    // A bottle comes first, since a seat card lies on the same counter.
    const [path] = inView.length > 0 ? [] : codes.flatMap((code) => arrivalPathIn(code, siteUrl) ?? []);
    if (path) {
      hapticSuccess();
      navigation.goBack();
      return linkTo(path);
    }
    const unopened = inView.find((id) => !opened.current.has(id));
    const sakeId = unopened ?? inView[0];
    if (latest && latest.sakeId === sakeId) return;
    setLatest({ sakeId });
    if (unopened) {
      hapticSuccess();
      openSake(unopened);
    } else if (!sakeId) {
      hapticAttention();
      AccessibilityInfo.announceForAccessibility(t('catalogue.scan.unknown.title'));
    }
  }

  return { latest, onCodes, openSake };
}
