import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { SearchField, Stack } from '../../common';

/** A search field with the margins of the list beneath it. */
export function SearchBar(props: ComponentProps<typeof SearchField>) {
  return (
    <Stack style={styles.margins}>
      <SearchField {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
