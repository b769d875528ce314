import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Braces from 'lucide-react-native/icons/braces'
import Briefcase from 'lucide-react-native/icons/briefcase'
import Car from 'lucide-react-native/icons/car'
import Cloud from 'lucide-react-native/icons/cloud'
import Cpu from 'lucide-react-native/icons/cpu'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Globe from 'lucide-react-native/icons/globe'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Heart from 'lucide-react-native/icons/heart'
import House from 'lucide-react-native/icons/house'
import Leaf from 'lucide-react-native/icons/leaf'
import Server from 'lucide-react-native/icons/server'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Star from 'lucide-react-native/icons/star'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'

import type { ProfileSymbol } from './profileSymbols'

const ICONS: Record<ProfileSymbol, LucideIcon> = {
  house: House,
  briefcase: Briefcase,
  flask: FlaskConical,
  server: Server,
  cloud: Cloud,
  school: GraduationCap,
  heart: Heart,
  star: Star,
  chip: Cpu,
  book: BookOpen,
  code: Braces,
  globe: Globe,
  leaf: Leaf,
  people: Users,
  car: Car,
  sparkles: Sparkles,
}

interface ProfileSymbolIconProps {
  symbol: ProfileSymbol
  color: string
  size: number
}

export function ProfileSymbolIcon({ symbol, color, size }: ProfileSymbolIconProps): ReactElement {
  const Icon = ICONS[symbol]
  return <Icon color={color} size={size} />
}
