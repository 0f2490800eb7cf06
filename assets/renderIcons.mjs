// Renders every PNG in this directory from brand-mark.svg. Usage: node assets/renderIcons.mjs [chromium path]
import { chromium } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

const GRADIENT = 'linear-gradient(155deg, #0b7d5f, #084c3c)'

// Android masks an adaptive icon to a circle of 61% of its width, so that mark is the smallest.
const icons = [
  { fileName: 'icon.png', size: 1024, markPercent: 70, background: GRADIENT },
  { fileName: 'adaptive-icon.png', size: 1024, markPercent: 50 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, markPercent: 50 },
  { fileName: 'splash-icon.png', size: 1024, markPercent: 70, background: GRADIENT, borderRadius: '50%' },
  { fileName: 'notification-icon.png', size: 96, markPercent: 100 },
  { fileName: 'brand-mark.png', size: 192, markPercent: 100 },
]

const markSvg = await readFile(join(import.meta.dirname, 'brand-mark.svg'), 'utf8')
const browser = await chromium.launch({ executablePath: process.argv[2] })
const page = await browser.newPage()

for (const { fileName, size, markPercent, background = 'none', borderRadius = '0' } of icons) {
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center }
      div { background: ${background}; border-radius: ${borderRadius} }
      svg { width: ${markPercent}% }
    </style>
    <div>${markSvg}</div>`)
  await page.screenshot({ path: join(import.meta.dirname, fileName), omitBackground: true })
}

await browser.close()
