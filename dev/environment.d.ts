declare namespace NodeJS {
  interface ProcessEnv {
    PATH?: string;
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_DATASET?: string;
  }
}
