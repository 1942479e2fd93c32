import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { TermId } from '../../../domain/learn/glossary';
import { useTranslation } from '../../i18n';
import { Icon, Row, Tappable } from '../common';
import { TermSheet } from './TermSheet';

interface Props {
  term: TermId;
  /** What the children say, for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a question mark after its children, and explains the term in place when tapped. */
export function TermButton({ term, label, style, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={t('learn.glossary.explain', { label })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Row gap="xs" style={style}>
          {children}
          <Icon name="help-circle-outline" size={15} color="accentText" />
        </Row>
      </Tappable>
      {open && <TermSheet term={term} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
});
