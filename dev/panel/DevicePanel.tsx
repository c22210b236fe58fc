import { useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { CalendarSection } from './CalendarSection'
import { CameraSection } from './CameraSection'
import { ClockSection } from './ClockSection'
import { NotificationsSection } from './NotificationsSection'
import { PhoneSection } from './PhoneSection'
import { Section, type DeviceProps } from './Section'
import { SystemRequests } from './SystemRequests'
import './panel.css'

/** Equal to the breakpoint in the style sheets. */
const MIN_SIDE_BY_SIDE_WIDTH = 600

export function DevicePanel({ device }: DeviceProps) {
  const isCollapsible = useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <>
      {isCollapsible && (
        <button
          className="panel-toggle"
          aria-label="Device panel"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded && 'Back to the app'}
        </button>
      )}
      {(isExpanded || !isCollapsible) && (
        <div className="panel-content">
          <div className="panel-column">
            <Section title="Preview">
              <div className="field">
                <small>The real app on a simulated phone.</small>
                <button onClick={() => window.previewDevice.loadSampleHousehold()}>
                  Load sample household
                </button>
              </div>
            </Section>
            <CameraSection device={device} />
            <PhoneSection device={device} />
          </div>
          <div className="panel-column">
            <SystemRequests device={device} />
            <ClockSection device={device} />
            <NotificationsSection device={device} />
          </div>
          <CalendarSection device={device} />
        </div>
      )}
    </>
  )
}
