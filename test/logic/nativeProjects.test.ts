import { readdirSync, readFileSync } from 'node:fs';

const readText = (path: string) => readFileSync(path, 'utf8');
const listUsageKeys = (text: string) => text.match(/NS\w+UsageDescription/g);

const infoPlist = readText('ios/Afterglow/Info.plist');
const fontFiles = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

test.each(fontFiles)('the iOS app copies and registers %s', fontFile => {
  expect(readText('ios/Afterglow.xcodeproj/project.pbxproj')).toContain(`${fontFile} in Resources`);
  expect(infoPlist).toContain(`<string>${fontFile}</string>`);
});

test.each(
  readdirSync('src/shared/i18n/locales', { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name),
)('every iOS usage text is translated to %s', language => {
  const strings = readText(`ios/Afterglow/${language}.lproj/InfoPlist.strings`);
  expect(listUsageKeys(strings)).toEqual(listUsageKeys(infoPlist));
});
