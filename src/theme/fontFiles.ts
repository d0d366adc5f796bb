// Single files: importing a font package's root would bundle every weight.
export const FONT_FILES: Record<string, number> = {
  'Pretendard-Regular': require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  'Pretendard-SemiBold': require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf'),
  'Pretendard-Bold': require('pretendard-std/dist/public/static/PretendardStd-Bold.otf'),
  'Nunito-ExtraBold': require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
};
