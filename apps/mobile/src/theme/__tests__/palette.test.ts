import { PALETTES } from "../palette";

function luminance(colour: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, place) => {
    const channel = parseInt(colour.slice(1 + place * 2, 3 + place * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast([text, ground]: string[]): number {
  const ratio = (luminance(text!) + 0.05) / (luminance(ground!) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(PALETTES))(
  "%s text has a contrast of 4.5 on its grounds",
  (_, palette) => {
    const tones = ["brand", "green", "amber", "red", "blue"] as const;
    const pairs = [
      [palette.onBrand, palette.brand],
      [palette.onHeadline, palette.headline],
      [palette.onHeadlineMuted, palette.headline],
      ...[
        palette.page,
        palette.card,
        palette.inset,
        palette.sunken,
        ...Object.values(palette.wash),
      ].flatMap((ground) =>
        [palette.ink, palette.muted, palette.brand].map((text) => [text, ground]),
      ),
      ...tones.flatMap((tone) =>
        [palette.page, palette.card, palette.wash[tone]].map((ground) => [palette[tone], ground]),
      ),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
