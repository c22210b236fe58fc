import { compact } from 'es-toolkit'
import type { ComponentProps } from 'react'
import { Badge, Card, Column, Decoration, Icon, IconTile, Row, Text } from '@/shared/ui'
import type { CatalogProduct } from '../model/catalogProduct'
import { getFormIcon } from '../model/formGroup'

interface ProductRowProps {
  product: CatalogProduct
  badge?: ComponentProps<typeof Badge>
  onPress?: () => void
}

export function ProductRow({ product, badge, onPress }: ProductRowProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="card">
        <Decoration>
          <IconTile icon={getFormIcon(product.form)} />
        </Decoration>
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <Text variant="bodyStrong">{product.name}</Text>
            <Text variant="detail">{compact([product.strength, product.form]).join(' · ')}</Text>
            {!!product.holder && (
              <Text variant="detail" color="secondary">
                {product.holder}
              </Text>
            )}
          </Column>
          {badge && (
            <Row>
              <Badge {...badge} />
            </Row>
          )}
        </Column>
        {onPress && (
          <Decoration>
            <Icon name="chevron-right" color="secondary" />
          </Decoration>
        )}
      </Row>
    </Card>
  )
}
