/* react-native-web ignores a Switch's thumbColor while it is on. The thumb precedes the input. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
