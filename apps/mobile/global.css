@import "tailwindcss";
@import "uniwind";

@theme static {
  /* Each weight is its own family, because Android does not select a bundled font by weight. */
  --font-weight-*: initial;
  --font-normal: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-bold: "Inter_700Bold";

  /* src/lib/appearance.ts multiplies these sizes by the text size setting. */
  --text-xs: 12px;
  --text-xs--line-height: 1.35;
  --text-sm: 13px;
  --text-sm--line-height: 1.4;
  --text-base: 15px;
  --text-base--line-height: 1.4;
  --text-lg: 17px;
  --text-lg--line-height: 1.3;
  --text-xl: 20px;
  --text-xl--line-height: 1.25;
  --text-2xl: 24px;
  --text-2xl--line-height: 1.25;
  --text-4xl: 40px;
  --text-4xl--line-height: 1.2;
}

/* src/lib/theme.ts holds the same colours for SVG and icons. Its test keeps the two equal. */
@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-canvas: #f6f6f4;
      --color-card: #ffffff;
      --color-group: #f5f5f5;
      --color-muted: #f2f2f2;
      --color-selected: #dcdcdc;
      --color-floating: #fffffff0;
      --color-foreground: #0a0a0a;
      --color-muted-foreground: #6b6b6b;
      --color-primary: #0a0a0a;
      --color-primary-foreground: #fafafa;
      --color-border: #00000017;
      --color-backdrop: #00000059;
      --color-pass: #15803d;
      --color-pass-muted: #ebf8ef;
      --color-fail: #d61f1f;
      --color-fail-muted: #fdefef;
      --color-warning: #a85b00;
      --color-warning-muted: #fdf3e4;
    }

    @variant dark {
      --color-background: #121212;
      --color-canvas: #121212;
      --color-card: #1c1c1c;
      --color-group: #1c1c1c;
      --color-muted: #2a2a2a;
      --color-selected: #454545;
      --color-floating: #050505e6;
      --color-foreground: #fafafa;
      --color-muted-foreground: #9d9d9d;
      --color-primary: #fafafa;
      --color-primary-foreground: #0a0a0a;
      --color-border: #ffffff1c;
      --color-backdrop: #000000a6;
      --color-pass: #34d273;
      --color-pass-muted: #183022;
      --color-fail: #ff6464;
      --color-fail-muted: #3a1f1f;
      --color-warning: #f5a623;
      --color-warning-muted: #362a16;
    }
  }
}
