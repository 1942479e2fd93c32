import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each of the theme's tokens. In a browser it is a class, which costs far less than an inline style. */
export const stylesOf = <Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)])),
  ) as Record<Name, Style>;
