/** How much evidence supports a detection. Only the cards at the highest level found are shown. */
export const Confidence = {
  /** A strong checksum, a complete parse of a distinctive syntax, or a long readable output. */
  certain: 1,
  /** A distinctive shape with plausible content. The lowest level shown for a member of a container. */
  likely: 0.8,
  /** The shape fits, but so would other things. Shown for a whole input or a decoded layer. */
  possible: 0.5,
  /** More probably ordinary text, such as `main.py` as a domain. Shown after the Plain text card. */
  unlikely: 0.2,
  /** No evidence of its own. Shown only if the decoded output is recognised or the kind is expected. */
  none: 0,
} as const;

export type ConfidenceLevel = (typeof Confidence)[keyof typeof Confidence];
