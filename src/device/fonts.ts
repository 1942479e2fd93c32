/** Both are bundled with the native projects. */
export const FONTS = { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' };
