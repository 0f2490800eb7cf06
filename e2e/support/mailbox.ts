import { existsSync } from 'node:fs'
import { readFile, rm } from 'node:fs/promises'
import path from 'node:path'

import { expect } from '@playwright/test'

import { DATA_DIRECTORY } from './stack'

/** Waits for a message to `email`, removes it from the mailbox and returns its code. */
export async function readSignInCode(email: string): Promise<string> {
  const messagePath = path.join(DATA_DIRECTORY, 'mail', email.trim().toLowerCase())
  await expect
    .poll(() => existsSync(messagePath), { message: `No message reached ${email}`, timeout: 60_000 })
    .toBe(true)

  const body = await readFile(messagePath, 'utf8')
  await rm(messagePath)
  const code = /\b\d{6}\b/.exec(body)?.[0]
  if (!code) throw new Error(`The message to ${email} holds no six-digit code: ${body}`)
  return code
}
