from rest_framework import serializers

from core.coordinates import MAX_LATITUDE, MAX_LONGITUDE
from core.serialization import Serializer


class SearchQuerySerializer(Serializer):
    q = serializers.CharField(max_length=500, help_text="An address or the name of a place.")


class CoordinatesSerializer(Serializer):
    latitude = serializers.FloatField(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE)
    longitude = serializers.FloatField(min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE)


class GeocodeResultSerializer(CoordinatesSerializer):
    title = serializers.CharField(help_text="The name, or else the street and house number.")
    subtitle = serializers.CharField(allow_blank=True, help_text="The rest of the address.")


class GeocodeResponseSerializer(Serializer):
    results = GeocodeResultSerializer(many=True)
