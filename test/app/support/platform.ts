import { Platform } from 'react-native';

function omitTest() {}

/** These declare a test in one platform's run only, so that the other reports no skips. */
export const testOnIos = Platform.OS === 'ios' ? test : omitTest;
export const testOnAndroid = Platform.OS === 'android' ? test : omitTest;
