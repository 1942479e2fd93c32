import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { SearchField } from '../../common';

/** A search field with the margins of the list beneath it. */
export function SearchBar(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.margins}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
