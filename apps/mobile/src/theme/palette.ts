export type Scheme = "light" | "dark";

/** Green is done, amber waiting, red wrong, blue informative and neutral idle. */
export type Tone = "green" | "amber" | "red" | "blue" | "neutral" | "brand";

const light = {
  brand: "#123B5D",
  onBrand: "#FFFFFF",
  headline: "#0D2A42",
  onHeadline: "#FFFFFF",
  onHeadlineMuted: "#B9C8D6",
  headlineRule: "#FFFFFF29",
  page: "#F6F8FA",
  card: "#FFFFFF",
  inset: "#F8FAFC",
  sunken: "#EEF2F5",
  ink: "#17212B",
  muted: "#636E7A",
  line: "#DDE3E8",
  inputLine: "#7992B1",
  scrim: "#0B122099",
  green: "#297D4E",
  amber: "#976311",
  red: "#C53C3C",
  blue: "#3073A3",
  neutral: "#636E7A",
  wash: {
    brand: "#E8F1F7",
    green: "#E7F5EC",
    amber: "#FFF4D8",
    red: "#FDECEC",
    blue: "#E8F2F9",
    neutral: "#EEF2F5",
  } satisfies Record<Tone, string>,
};

export type Palette = typeof light;
export type ColourName = Exclude<keyof Palette, "wash">;

const dark: Palette = {
  brand: "#5FB4D9",
  onBrand: "#0B1220",
  headline: "#14384F",
  onHeadline: "#E8EDF3",
  onHeadlineMuted: "#B9C8D6",
  headlineRule: "#FFFFFF29",
  page: "#0B1220",
  card: "#121A29",
  inset: "#161F30",
  sunken: "#16202F",
  ink: "#E8EDF3",
  muted: "#9AA7B7",
  line: "#1B2433",
  inputLine: "#4D6596",
  scrim: "#000000B3",
  green: "#3FAE74",
  amber: "#E2A53A",
  red: "#E46E6E",
  blue: "#5E9BC7",
  neutral: "#9AA7B7",
  // A status colour's wash is itself at 18% over the page, kept opaque so that contrast is fixed.
  wash: {
    brand: "#14384F",
    green: "#142E2F",
    amber: "#322C25",
    red: "#32232E",
    blue: "#1A2B3E",
    neutral: "#1B2433",
  },
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
