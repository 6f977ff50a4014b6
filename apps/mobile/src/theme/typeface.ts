import { useFonts } from "expo-font";
import bold from "pretendard/dist/public/static/Pretendard-Bold.otf";
import regular from "pretendard/dist/public/static/Pretendard-Regular.otf";
import semiBold from "pretendard/dist/public/static/Pretendard-SemiBold.otf";
import type { TextStyle } from "react-native";

export type Weight = 400 | 600 | 700;

const FILES = { Pretendard400: regular, Pretendard600: semiBold, Pretendard700: bold };

export function typeface(weight: Weight): Pick<TextStyle, "fontFamily" | "fontWeight"> {
  return { fontFamily: `Pretendard${weight}` };
}

/** Whether text can be drawn. If the files fail to load, the system's font stands in. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
