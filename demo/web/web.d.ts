declare module 'react-native-web' {
  export * from 'react-native';
}

declare module '*?url' {
  const url: string;
  export default url;
}
