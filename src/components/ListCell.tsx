/** The `CellRendererComponent` of every FlashList. Phones order focus by position on screen. */
export { View as ListCell } from 'react-native';
