// `page.evaluate` serializes each function, so none can refer to anything outside its body.

/** Resolves once transitions and list measurements have stopped changing the document. */
export async function waitForStableLayout(): Promise<void> {
  const requiredFrameCount = 5
  let unchangedFrameCount = 0
  const observer = new MutationObserver(() => (unchangedFrameCount = 0))
  observer.observe(document.body, { attributes: true, childList: true, subtree: true })
  while (unchangedFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame)
  observer.disconnect()
}

/** Describes each raw translation key, horizontal overflow and undersized control. */
export function listScreenDefects(minTouchSize: number): string[] {
  const rawKeyPattern = /\b(cabinet|catalog|common|doses|reminders|settings|stock|sync)\.\w|{{/
  const controlSelector = 'button, [role=tab], [role=radio], [role=checkbox], [role=switch]'
  const roundingError = 1

  return [...document.querySelectorAll('main *')].flatMap(element => {
    if (element.parentElement!.closest('[aria-hidden=true]')) return []
    const isControl = element.matches(controlSelector)
    const hasText = [...element.childNodes].some(node => node instanceof Text)
    if (!isControl && !hasText && !element.ariaLabel) return []

    const text = [element.ariaLabel, element.getAttribute('placeholder'), element.textContent].join(
      ' ',
    )
    const { left, right, width, height } = element.getBoundingClientRect()
    const defects = {
      'raw key': rawKeyPattern.test(text),
      'outside the window': left < -roundingError || right > window.innerWidth + roundingError,
      'overflowing content':
        (isControl || hasText) && element.scrollWidth > element.clientWidth + roundingError,
      'small touch target': isControl && Math.round(Math.min(width, height)) < minTouchSize,
    }
    return Object.entries(defects).flatMap(([name, isFound]) => (isFound ? `${name}: ${text}` : []))
  })
}
