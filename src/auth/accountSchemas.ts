import { z } from 'zod'

const MAX_EMAIL_LENGTH = 254
const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 128

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters, and not only numbers.`

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .pipe(z.email('Enter an address like name@college.edu.').max(MAX_EMAIL_LENGTH, 'That address is too long.'))

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`)

export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.')

export const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .regex(/\D/, 'Add a letter or a symbol.')

export const optionalPasswordSchema = z
  .string()
  .transform((password) => password || null)
  .pipe(newPasswordSchema.nullable())

export function createNameSchema(maxLength: number, emptyMessage: string) {
  return z.string().trim().min(1, emptyMessage).max(maxLength, `Use at most ${maxLength} characters.`)
}

export const displayNameSchema = createNameSchema(60, 'Enter your name.')
