export { default as Pager } from 'react-native-pager-view';
