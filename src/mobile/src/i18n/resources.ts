import auth from './locales/en/auth.json'
import clips from './locales/en/clips.json'
import common from './locales/en/common.json'
import crash from './locales/en/crash.json'
import create from './locales/en/create.json'
import credits from './locales/en/credits.json'
import editor from './locales/en/editor.json'
import errors from './locales/en/errors.json'
import finish from './locales/en/finish.json'
import notifications from './locales/en/notifications.json'
import permissions from './locales/en/permissions.json'
import products from './locales/en/products.json'
import projects from './locales/en/projects.json'
import recording from './locales/en/recording.json'
import settings from './locales/en/settings.json'
import uploads from './locales/en/uploads.json'
import voices from './locales/en/voices.json'

export const englishNamespaces = {
  auth,
  clips,
  common,
  crash,
  create,
  credits,
  editor,
  errors,
  finish,
  notifications,
  permissions,
  products,
  projects,
  recording,
  settings,
  uploads,
  voices,
}
