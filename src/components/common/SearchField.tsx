import type { Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { BareInput } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.box}>
      <Icon name="search" color="dim" />
      <BareInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color="dim"
          size={18}
          onPress={() => props.onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, borderRadius: radius.card, backgroundColor: colors.card },
  input: { minHeight: TOUCH_TARGET },
});
