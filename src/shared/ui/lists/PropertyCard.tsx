import { Card } from '../primitives/Card'
import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'

export function PropertyCard({ properties }: { properties: { label: string; text: string }[] }) {
  return (
    <Card>
      <Column gap="card">
        {properties.map(({ label, text }) => (
          <Column key={label} gap="none" accessible>
            <Text variant="detail" color="secondary">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </Column>
        ))}
      </Column>
    </Card>
  )
}
