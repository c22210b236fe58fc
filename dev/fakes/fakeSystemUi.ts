import { createStore } from 'zustand/vanilla'
import type { SystemSettingsPage, SystemUi } from '@/shared/ports'

interface SystemUiState {
  openedSettingsPages: SystemSettingsPage[]
  sharedTexts: string[]
  isSplashScreenVisible: boolean
}

export class FakeSystemUi implements SystemUi {
  readonly store = createStore<SystemUiState>(() => ({
    openedSettingsPages: [],
    sharedTexts: [],
    isSplashScreenVisible: true,
  }))

  async openSettings(page: SystemSettingsPage) {
    this.store.setState(state => ({ openedSettingsPages: [...state.openedSettingsPages, page] }))
  }

  async shareText(text: string) {
    this.store.setState(state => ({ sharedTexts: [...state.sharedTexts, text] }))
  }

  async hideSplashScreen() {
    this.store.setState({ isSplashScreenVisible: false })
  }
}
