const path = require("node:path")

const { chromium } = require("@playwright/test")

const { findChromium } = require("../e2e/support/find-chromium")

const IMAGE_SIZE_PX = 1024
const OUTPUT_DIRECTORY = path.join(__dirname, "../assets")
const BACKGROUND_COLOR = "#121212"
const FRAME_COLOR = "#fafafa"
const TRUSS_COLOR = "#e3954a"

/** Two posts and a beam form an H under a king-post truss. The origin is the image's centre. */
function drawMark(scale) {
  return `<g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-190 -30V280M190 -30V280M-190 130H190" stroke="${FRAME_COLOR}" stroke-width="68"/>
    <path d="M-310 -50L0 -300L310 -50Z" stroke="${TRUSS_COLOR}" stroke-width="56"/>
    <path d="M0 -300V-50M-150 -175L0 -50L150 -175" stroke="${TRUSS_COLOR}" stroke-width="32"/>
  </g>`
}

function drawTile(sizePx, radiusPx) {
  const originPx = -sizePx / 2
  return `<rect x="${originPx}" y="${originPx}" width="${sizePx}" height="${sizePx}" rx="${radiusPx}" fill="${BACKGROUND_COLOR}"/>`
}

// Android masks the adaptive icon and the splash icon to a circle of about 60% of their width.
const SHAPES_BY_FILE_NAME = {
  "icon.png": drawTile(IMAGE_SIZE_PX, 0) + drawMark(1),
  "adaptive-icon.png": drawMark(0.68),
  "splash-icon.png": drawTile(540, 124) + drawMark(0.53),
}

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } })
  const viewBox = [-IMAGE_SIZE_PX / 2, -IMAGE_SIZE_PX / 2, IMAGE_SIZE_PX, IMAGE_SIZE_PX].join(" ")
  for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="${viewBox}">${shapes}</svg>`,
    )
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true })
  }
  await browser.close()
}

void drawIcons()
