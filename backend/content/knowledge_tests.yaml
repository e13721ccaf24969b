# Scored questions, time allowed and pass mark: ACS companion guide, FAA-G-ACS-1 (September 2024).

- { area: G, question_count: 60, duration_minutes: 120, pass_percent: 70 }
- { area: A, question_count: 100, duration_minutes: 120, pass_percent: 70 }
- { area: P, question_count: 100, duration_minutes: 120, pass_percent: 70 }
