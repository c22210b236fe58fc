import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/shared/services'
import { Banner } from '../feedback/Banner'
import { useCameraPermission } from './useCameraPermission'
import { Viewfinder, type ViewfinderProps } from './Viewfinder'

interface CameraPanelProps extends Omit<ViewfinderProps, 'hasPermission' | 'onError'> {
  /** Follows the viewfinder, and is left out with it. */
  children?: ReactNode
}

/** The viewfinder, or the reason why there is none. It asks for permission when first shown. */
export function CameraPanel({ children, ...props }: CameraPanelProps) {
  const { t } = useTranslation()
  const { systemUi, logError } = useServices()
  const { status, requestPermission } = useCameraPermission()
  const [hasRequested, setHasRequested] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const needsRequest = status === 'undetermined' && !hasRequested

  useEffect(() => {
    if (needsRequest) requestPermission().then(() => setHasRequested(true))
  }, [needsRequest, requestPermission])

  if (status && status !== 'granted' && !needsRequest) {
    return (
      <Banner
        icon="camera-off-outline"
        title={t('common.camera.deniedTitle')}
        message={t('common.camera.deniedMessage')}
        action={
          status === 'undetermined'
            ? { label: t('common.camera.allow'), onPress: requestPermission }
            : {
                label: t('common.actions.openSettings'),
                onPress: () => systemUi.openSettings('app').catch(logError),
              }
        }
      />
    )
  }
  if (hasFailed) {
    return (
      <Banner
        icon="camera-off-outline"
        title={t('common.camera.errorTitle')}
        message={t('common.camera.errorMessage')}
        action={{ label: t('common.actions.retry'), onPress: () => setHasFailed(false) }}
      />
    )
  }
  return (
    <>
      <Viewfinder
        {...props}
        hasPermission={status === 'granted'}
        onError={error => {
          logError(error)
          setHasFailed(true)
        }}
      />
      {children}
    </>
  )
}
